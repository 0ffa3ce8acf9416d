// The i18next resources that both the app and the exported documents use.
export default {
  "disciplines": {
    "PT": "Physical therapy",
    "OT": "Occupational therapy",
    "SLP": "Speech therapy"
  },
  "dose": {
    "sets_one": "{{count}} set",
    "sets_other": "{{count}} sets",
    "reps_one": "{{count}} rep",
    "reps_other": "{{count}} reps",
    "seconds_one": "{{count}} second",
    "seconds_other": "{{count}} seconds",
    "withHold": "{{amount}}, hold {{duration}}",
    "weekly_one": "Once a week",
    "weekly_other": "{{count}} times a week",
    "threeTimesWeekly": "3 a week",
    "daily": "Every day",
    "twiceDaily": "Twice a day",
    "sides": {
      "left": "Left side",
      "right": "Right side",
      "both": "Both sides",
      "none": "No side"
    },
    "fields": {
      "sets": "Sets",
      "reps": "Reps",
      "holdSec": "Hold (seconds)",
      "timesPerWeek": "Times a week",
      "side": "Side"
    },
    "sideChoices": {
      "none": "None",
      "left": "Left",
      "right": "Right",
      "both": "Both"
    }
  },
  "instructions": {
    "steps": "How to do it",
    "words": "Say these",
    "stopWhen": "When to stop"
  },
  "planHistory": {
    "changes": {
      "created": "New plan",
      "added": "Added {{title}}",
      "removed": "Removed {{title}}",
      "fromTo": "{{to}} (was {{from}})",
      "note": "Note: {{note}}",
      "noteRemoved": "Note removed",
      "instructions": "Text or picture updated",
      "order": "Exercises reordered",
      "precautions": "Precautions changed",
      "startDate": "Start date changed",
      "endDate": "End date changed",
      "none": "None"
    },
    "unchanged": "Saved with no changes"
  },
  "note": {
    "sections": {
      "subjective": "Subjective",
      "objective": "Objective",
      "assessment": "Assessment",
      "plan": "Plan"
    },
    "header": {
      "title": "Visit details",
      "patient": "Patient",
      "patientValue": "{{name}}, born {{dob}}",
      "date": "Date",
      "time": "Start and end",
      "minutes": "{{minutes}} min",
      "video": "Video",
      "audioOnly": "Audio only",
      "noCall": "No call took place",
      "location": "Patient’s location",
      "licensure": "Licensure confirmation",
      "confirmation": "{{region}}, confirmed by the therapist at {{time}}",
      "consent": "Telehealth consent",
      "consentSince": "On file since {{date}}",
      "noConsent": "Not on file",
      "diagnoses": "Diagnoses",
      "outcomes": "Outcomes",
      "outcome": "{{name}}: {{score}} on {{date}}",
      "outcomeWithBaseline": "{{name}}: {{score}} on {{date}} (baseline {{baseline}})",
      "therapist": "Therapist",
      "signer": "{{name}}, {{discipline}}, licensed in {{state}}",
      "noneRecorded": "None recorded"
    },
    "locked": "Signed and locked",
    "addendum": {
      "title": "Addendum {{number}}"
    }
  },
  "call": {
    "locationSource": {
      "device": "{{region}} (phone’s location)",
      "selfReported": "{{region}} (self-reported)"
    }
  },
  "outcome": {
    "change": {
      "better": "{{amount}} better than baseline",
      "worse": "{{amount}} worse than baseline",
      "same": "Same as baseline",
      "meaningful": "A change that matters",
      "small": "A small change"
    },
    "direction": {
      "higher": "Higher is better",
      "lower": "Lower is better"
    }
  },
  "visits": {
    "status": {
      "booked": "Booked",
      "in_progress": "In progress",
      "completed": "Completed",
      "cancelled": "Canceled",
      "no_show": "No-show"
    }
  }
};
