import type { LegalDocument, LegalDocumentId } from '@/types/content';

const DISCLAIMER: LegalDocument = {
  title: 'Medical disclaimer',
  summary: 'Weltwise is educational only. It gives no medical diagnosis or treatment.',
  sections: [
    {
      heading: 'In an emergency',
      body: 'Call your local emergency number for trouble breathing, dizziness, a swollen face, lips or tongue, or if someone seems very ill. Don’t wait for a scan. Weltwise can open your dialer, but it never calls for you.',
    },
    {
      heading: 'Results can be wrong',
      body: 'A computer model ranks likely causes from one photo and a few answers. Many marks look alike, and the real cause may not be on the list. A percentage shows how strongly the model leans toward a cause. It doesn’t show how safe you are.',
    },
    {
      heading: 'Not clinically validated',
      body: 'Weltwise has not been tested in a clinical study or approved as a medical device. No clinician sees your scan.',
    },
    {
      heading: 'Less tested on dark skin',
      body: 'The model was built and checked with fewer photos of dark skin, so it may be wrong more often there. Redness is also harder to see on dark skin. Go by warmth, swelling and pain too.',
    },
    {
      heading: 'Green is not an all-clear',
      body: 'A green result means only that no warning sign was reported or picked up. Allergies, infections and illnesses from ticks can start later. See a doctor to confirm any result, and seek care if things get worse or you’re worried.',
    },
    {
      heading: 'About the guides',
      body: 'The guides are general information based on published health advice. They have not been reviewed by a clinician. Follow your own clinician’s advice first, and ask before using any medicine for a child or in pregnancy.',
    },
    {
      heading: 'Numbers, sizes and reminders',
      body: 'The emergency number follows your region setting, not where you are, so check it when you travel. Sizes measured from a photo are estimates. Your phone can delay or silence reminders.',
    },
  ],
};

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary:
    'There is no account. Your history stays on your phone, and what you send for a scan is removed from the server within 24 hours.',
  sections: [
    {
      heading: 'What a scan sends',
      body: 'The prepared photo, the body site, the hours since you noticed the mark and the symptoms you chose. A random scan ID and a random customer ID go with them. Both are made on your phone and contain nothing about you.',
    },
    {
      heading: 'What is never sent',
      body: 'People’s names, your notes, the extra warning signs, measurements and tick tracks stay on your phone.',
    },
    {
      heading: 'How a photo is prepared',
      body: 'Before anything is sent, your phone shrinks the photo, removes its location data and blurs any face it finds. It can miss a face, and it doesn’t hide tattoos or anything else that could identify someone, so keep those out of the picture.',
    },
    {
      heading: 'Finding faces',
      body: 'Faces are found on your phone with Google’s ML Kit. It may send Google diagnostics, such as your phone model and how well it ran. It doesn’t send Google your photos.',
    },
    {
      heading: 'On the server',
      body: 'Your photo and answers are used only to work out your result. They and the result are removed within 24 hours. Photos are not used to train the model. Your network address is used briefly to limit how many requests can be made.',
    },
    {
      heading: 'On your phone',
      body: 'Scans stay until you delete them. The photos that Weltwise saves are kept out of cloud backups, so they won’t move to a new phone. A photo you pick from your library stays there too. A PDF you export includes photos and answers, and goes wherever you share it.',
    },
    {
      heading: 'Tracking',
      body: 'Weltwise reads no advertising identifier today. It would never read one unless you had allowed tracking in Settings, and you can change that choice at any time.',
    },
    {
      heading: 'Payments',
      body: 'The App Store or Google Play handles payment. Weltwise learns which plan you have and whether it’s active. It never sees your card details.',
    },
    {
      heading: 'Deleting your data',
      body: 'Deleting a scan removes it from your phone and asks the server to delete its copy. “Delete all data” does that for every scan, and also clears your people, tick tracks, reminders and settings.',
    },
    {
      heading: 'What “Delete all data” keeps',
      body: 'Your plan, the count of free scans used and the random customer ID. If the server can’t be reached, the IDs of deleted scans are also kept until it confirms that they are gone.',
    },
  ],
};

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary:
    'By using Weltwise, you agree to these terms and accept that it is a guide, not a diagnosis.',
  sections: [
    {
      heading: 'Using Weltwise',
      body: 'Weltwise is for personal, educational use. Photograph only your own skin, or that of someone who has agreed or is in your care. Don’t send unlawful pictures or try to disrupt the service.',
    },
    {
      heading: 'What is free',
      body: 'Your first completed scan is free, with no payment card. A scan that fails or needs a retake doesn’t count. Emergency help, the guides and the tick tracker need no subscription.',
    },
    {
      heading: 'Subscriptions',
      body: 'A weekly or annual plan gives you unlimited scans, including follow-up photos. You see the price before you confirm, and your App Store or Google Play account is charged. To keep the service running, many scans in a short time may be asked to wait.',
    },
    {
      heading: 'Renewal',
      body: 'A plan renews automatically for the same period, and you are charged again, until you cancel. To avoid the next charge, cancel at least 24 hours before the period ends.',
    },
    {
      heading: 'Canceling and refunds',
      body: 'Cancel at any time in your store’s subscription settings. You keep access until the end of the period you paid for. Deleting the app or your data doesn’t cancel a plan. The store handles refunds under its own rules.',
    },
    {
      heading: 'Restoring a plan',
      body: 'After reinstalling or changing phones, tap Restore while signed in to the same store account. That brings back your plan, but not your scans.',
    },
    {
      heading: 'Your photos',
      body: 'Your photos stay yours. You allow Weltwise to process them only to give you a result, as the privacy page describes.',
    },
    {
      heading: 'No guarantees',
      body: 'Weltwise is provided as it is. Results can be wrong, and scanning needs a connection and may sometimes be unavailable. Never delay medical care because of something in the app. Nothing here limits your rights under consumer law.',
    },
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  disclaimer: DISCLAIMER,
  privacy: PRIVACY,
  terms: TERMS,
};
