// Per starter template: [subjective, objective, plan].
const PROGRAM_TEXTS = {
  'knee-replacement': [
    'Knee is stiff for the first half hour of the day. Uses the cane outdoors.',
    'Observed heel slides, sit to stand and ten steps of gait. Incision closed, no redness.',
    'Continue range-of-motion and quadriceps work. Ice for 15 minutes afterward.',
  ],
  'low-back': [
    'Back aches after 30 minutes of sitting. No leg pain, numbness or night pain.',
    'Forward bend reaches mid-shin. Holds a bridge for 5 seconds with a level pelvis.',
    'Continue trunk work, and stand up every half hour.',
  ],
  shoulder: [
    'Shoulder hurts when reaching the top shelf and when lying on that side.',
    'Active flexion about 130 degrees, with a shrug above shoulder height.',
    'Continue assisted elevation below the painful range.',
  ],
  balance: [
    'No falls. Feels unsteady when turning in the kitchen.',
    'Holds tandem stance for 8 seconds with one hand near the counter.',
    'Continue balance practice at the counter with a family member present.',
  ],
  hand: [
    'Buttons and jar lids are still hard. The hand loosens in warm water.',
    'Makes a nearly full fist. Touches the thumb to each fingertip slowly.',
    'Continue tendon glides and pinch practice. Use the hand for light tasks.',
  ],
  'stroke-daily-living': [
    'Wants to dress without help. Tires by the afternoon.',
    'Put on a shirt while seated, with two verbal cues.',
    'Practice dressing each morning, weaker arm first.',
  ],
  aphasia: [
    'Frustrated on the phone. Family follows him better face to face.',
    'Named 12 of 20 household items, and 17 with a first-sound cue.',
    'Continue daily naming and script practice with a partner.',
  ],
  voice: [
    'Voice tires by the end of the working day.',
    'Sustains "ah" for 13 seconds. Clearer tone after straw phonation.',
    'Continue resonance work, with a voice rest at midday.',
  ],
};

const FIRST_ASSESSMENT =
  'First visit. Safe to train at home by video. Goals agreed and the home program taught.';

// Per course of therapy, in the order of the follow-up visits.
const FOLLOW_UP_ASSESSMENTS = {
  improving: [
    'Early gains. Does the home program most days, and still needs cues for form.',
    'Needs fewer cues than last time, and tires less. Ready for harder work.',
    'Managing the harder work well, with no setback afterward.',
    'Clear gains since the last visit, with good technique. On track for the goals.',
    'Independent with the home program. Two of three goals are met.',
  ],
  steady: [
    'Small gains. Still needs cues for pace and form.',
    'Holding earlier gains. Form is better, and the dose is about right.',
  ],
  inPain: [
    'Slow gains. Sore the day after exercise, which settles with rest.',
    'Pain is limiting progress. The dose needs to come down if it does not settle.',
  ],
  fading: [
    'Steady gains, and keeps to the home program.',
    'Doing less at home than before. We talked through what gets in the way.',
  ],
  lapsed: [
    'Small gains, but finds it hard to fit the exercises in.',
    'Little change, with few home sessions. Agreed on a fixed time of day to practice.',
  ],
};

export const createSections = ({ templateId, course, visitIndex }) => {
  const [subjective, objective, plan] = PROGRAM_TEXTS[templateId];
  const assessment =
    visitIndex === 0 ? FIRST_ASSESSMENT : FOLLOW_UP_ASSESSMENTS[course][visitIndex - 1];
  return { subjective, objective, assessment, plan };
};
