export const DARK_SKIN_BUMPS =
  'Redness can be hard to see on dark skin, so feel for bumps, warmth and swelling. Scratched marks can heal darker or lighter.';

export const ANAPHYLAXIS_SIGNS =
  'Trouble breathing, a tight throat, dizziness, or a swollen face, lips or tongue.';

export const DO = {
  wash: '**Wash** with soap and water.',
  cool: '**Cool it** for 20 minutes with a cold pack wrapped in a cloth.',
  elevate: 'Raise the arm or leg if it’s swollen.',
  relieveItch:
    '**Ask a pharmacist** about something for the itch. Say if it’s for a child or someone pregnant.',
  relievePain:
    '**Ask a pharmacist** about a painkiller or an antihistamine. Say if it’s for a child or someone pregnant.',
  traceEdge: '**Trace the edge in pen** to see if it grows.',
};

export const DONT = {
  scratch: 'Don’t scratch, or pick at blisters or scabs.',
  useHomeRemedies: 'Don’t put aspirin paste or baking soda on it.',
  squeeze: 'Don’t squeeze it or open it with a needle.',
};

export const WATCH_FOR = {
  infection: '**Spreading redness or warmth**, pus, or a red line running from the mark: go today.',
  fever: '**Fever** or feeling ill: go today.',
  highRisk:
    'A mark **near an eye**, on a baby under 1, or on someone with diabetes or weak immunity: go today.',
  previousReaction:
    '**A serious reaction to a sting in the past:** get medical advice today, without waiting for symptoms.',
  slowHealing: 'A mark that gets worse, or is **still there after 10 days**.',
};

export const PREVENT = {
  repellent: 'Use a **repellent** with DEET or picaridin. Check the label for age limits.',
  injector: 'If you’re allergic, always **carry your epinephrine injector**.',
};
