import type { BodySite, Symptom } from '@/types/api';
import type { WarningSign } from '@/types/triage';

export const BODY_SITE_LABELS: Record<BodySite, string> = {
  head: 'Head',
  face: 'Face',
  neck: 'Neck',
  chest: 'Chest',
  abdomen: 'Abdomen',
  back: 'Back',
  arm: 'Arm',
  hand: 'Hand',
  groin: 'Groin',
  leg: 'Leg',
  ankle_foot: 'Ankle or foot',
  other: 'Elsewhere',
};

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  itch: 'Itch',
  pain: 'Pain',
  burning: 'Burning',
  spreading_redness: 'Spreading redness',
  expanding_ring: 'Expanding ring',
  blister: 'Blister',
  pus: 'Pus',
  red_streaks: 'Red streaks',
  fever: 'Fever',
  dizziness: 'Dizziness',
  difficulty_breathing: 'Difficulty breathing',
  swelling_of_face_lips_tongue: 'Swelling of face/lips/tongue',
};

export const WHOLE_BODY_SYMPTOMS: readonly Symptom[] = [
  'fever',
  'dizziness',
  'difficulty_breathing',
  'swelling_of_face_lips_tongue',
];

export const WARNING_SIGN_LABELS: Record<WarningSign, string> = {
  throat_tightness: 'Tight throat, hoarse voice or trouble swallowing',
  fainting_or_confusion: 'Fainting, confusion or a floppy child',
  systemic_reaction: 'Vomiting, belly cramps, or hives far from a sting',
  muscle_cramps_or_weakness: 'Muscle cramps or weakness',
  mouth_or_multiple_stings: 'Sting in the mouth, or many stings',
  fever_with_rash:
    'Fever with a wide rash or stiff neck, or spots that stay visible under a pressed glass',
  severe_pain_or_necrosis: 'Pain far worse than it looks, or skin turning dusky or black',
  suspected_venomous_animal: 'Possible snake, scorpion or funnel-web spider',
  near_eye: 'Near an eye',
  previous_severe_reaction: 'A serious reaction to a bite or sting in the past',
  high_risk_person: 'Under 1 year old, weak immunity or diabetes',
  crusting: 'Golden crusts or peeling skin',
  mammal_bite: 'Could be from a bat or another animal',
};

export const HOUR_PRESETS = [
  { hours: 0, label: 'Just now' },
  { hours: 2, label: '2 hours' },
  { hours: 6, label: '6 hours' },
  { hours: 24, label: '1 day' },
  { hours: 72, label: '3 days' },
  { hours: 168, label: '1 week' },
] as const;
