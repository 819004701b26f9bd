import * as fc from 'fast-check';

import { getFinalTriage, getLocalTriage, getUrgency, hasAllergicSign } from '@/domain/triage';
import { qualityValues, symptomValues, triageLevelValues, triageReasonValues } from '@/types/api';
import { WARNING_SIGNS } from '@/types/triage';

import { buildCulprits, buildPoorResult, buildScanResult } from '../support/factories';

const LEVELS = ['self_care', 'see_doctor_soon', 'emergency'];

function getTriage(answers) {
  return getLocalTriage({ symptoms: [], warningSigns: [], hoursSinceNoticed: 6, ...answers });
}

describe('local rules', () => {
  test.each([
    ['itch', 'self_care'],
    ['pain', 'self_care'],
    ['burning', 'self_care'],
    ['blister', 'self_care'],
    ['expanding_ring', 'see_doctor_soon'],
    ['fever', 'see_doctor_today'],
    ['pus', 'see_doctor_today'],
    ['red_streaks', 'see_doctor_today'],
    ['spreading_redness', 'see_doctor_today'],
    ['swelling_of_face_lips_tongue', 'emergency'],
    ['difficulty_breathing', 'emergency'],
    ['dizziness', 'emergency'],
  ])('the symptom %s alone is %s', (symptom, expected) => {
    expect(getUrgency(getTriage({ symptoms: [symptom] }).reasons)).toBe(expected);
  });

  test.each([
    ['throat_tightness', 'emergency'],
    ['fainting_or_confusion', 'emergency'],
    ['systemic_reaction', 'emergency'],
    ['muscle_cramps_or_weakness', 'emergency'],
    ['mouth_or_multiple_stings', 'emergency'],
    ['fever_with_rash', 'emergency'],
    ['severe_pain_or_necrosis', 'emergency'],
    ['suspected_venomous_animal', 'emergency'],
    ['near_eye', 'see_doctor_today'],
    ['previous_severe_reaction', 'see_doctor_today'],
    ['high_risk_person', 'see_doctor_today'],
    ['mammal_bite', 'see_doctor_today'],
    ['crusting', 'see_doctor_soon'],
  ])('the warning sign %s alone is %s', (sign, expected) => {
    expect(getUrgency(getTriage({ warningSigns: [sign] }).reasons)).toBe(expected);
  });

  test.each([
    [['blister', 'pain'], 6, 'see_doctor_today'],
    [['blister', 'burning'], 6, 'see_doctor_today'],
    [['blister', 'itch'], 6, 'self_care'],
    [['pain'], 47, 'self_care'],
    [['pain'], 48, 'see_doctor_soon'],
    [['burning'], 48, 'see_doctor_soon'],
    [['itch'], 335, 'self_care'],
    [[], 336, 'see_doctor_soon'],
  ])('%j at %d hours is %s', (symptoms, hoursSinceNoticed, expected) => {
    expect(getUrgency(getTriage({ symptoms, hoursSinceNoticed }).reasons)).toBe(expected);
  });

  test('a same-day reason has the level see_doctor_soon', () => {
    expect(getTriage({ symptoms: ['fever'] })).toEqual({
      level: 'see_doctor_soon',
      reasons: ['fever'],
    });
  });

  test('an emergency is recognized before the hours are answered', () => {
    expect(getTriage({ symptoms: ['dizziness'], hoursSinceNoticed: null }).level).toBe('emergency');
  });

  test('reasons are listed most urgent first', () => {
    const { reasons } = getTriage({ symptoms: ['expanding_ring', 'fever', 'dizziness'] });

    expect(reasons).toEqual(['dizziness', 'fever', 'expanding_ring']);
  });

  test.each([
    ['throat_tightness', true],
    ['mouth_or_multiple_stings', true],
    ['suspected_venomous_animal', false],
    ['fever_with_rash', false],
  ])('%s counts as an allergic sign: %s', (reason, expected) => {
    expect(hasAllergicSign([reason])).toBe(expected);
  });
});

describe('final level', () => {
  test.each([
    [0.399, 'see_doctor_soon'],
    [0.4, 'self_care'],
  ])('a top confidence of %d is %s', (confidence, expected) => {
    const result = buildScanResult({ culprits: buildCulprits({ flea: confidence }) });

    expect(getFinalTriage([], result).level).toBe(expected);
  });

  test('a usable photo with no culprit is unclear', () => {
    expect(getFinalTriage([], buildScanResult({ culprits: [] })).reasons).toEqual([
      'low_confidence',
    ]);
  });

  test('a rejected photo is not called unclear', () => {
    expect(getFinalTriage([], buildPoorResult('dark')).reasons).toEqual([]);
  });

  test.each(['see_doctor_soon', 'emergency'])(
    'the service raises to %s without a reason',
    (triage) => {
      expect(getFinalTriage([], buildScanResult({ triage })).level).toBe(triage);
    },
  );
});

describe('monotonicity', () => {
  const PARAMETERS = { seed: 20270109, numRuns: 2000 };
  // Short lists keep the sample from being almost entirely emergencies.
  const answersArbitrary = fc.record({
    symptoms: fc.subarray([...symptomValues], { maxLength: 3 }),
    warningSigns: fc.subarray([...WARNING_SIGNS], { maxLength: 1 }),
    hoursSinceNoticed: fc.nat(360),
  });
  const resultArbitrary = fc
    .record({
      quality: fc.constantFrom(...qualityValues),
      triage: fc.constantFrom(...triageLevelValues),
      triageReasons: fc.subarray([...triageReasonValues], { maxLength: 1 }),
      culprits: fc.nat(100).map((percent) => buildCulprits({ flea: percent / 100 })),
    })
    .map(buildScanResult);

  test('no added answer lowers the level', () => {
    const property = fc.property(answersArbitrary, answersArbitrary, (answers, additions) => {
      const { level } = getLocalTriage({
        symptoms: [...answers.symptoms, ...additions.symptoms],
        warningSigns: [...answers.warningSigns, ...additions.warningSigns],
        hoursSinceNoticed: answers.hoursSinceNoticed + additions.hoursSinceNoticed,
      });

      expect(LEVELS.indexOf(level)).toBeGreaterThanOrEqual(
        LEVELS.indexOf(getLocalTriage(answers).level),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  test('the final level is never below the local level or the service level', () => {
    const property = fc.property(answersArbitrary, resultArbitrary, (answers, result) => {
      const localTriage = getLocalTriage(answers);

      const { level } = getFinalTriage(localTriage.reasons, result);

      expect(LEVELS.indexOf(level)).toBeGreaterThanOrEqual(
        Math.max(LEVELS.indexOf(localTriage.level), LEVELS.indexOf(result.triage)),
      );
    });
    fc.assert(property, PARAMETERS);
  });
});
