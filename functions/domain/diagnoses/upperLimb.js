import { defineBothSides, defineDiagnosis } from './entries.js';

export const UPPER_LIMB_DIAGNOSES = [
  ...defineBothSides('M25.51#', 'Shoulder pain', 'Dolor de hombro'),
  ...defineBothSides(
    'M75.0#',
    'Frozen shoulder (adhesive capsulitis)',
    'Hombro congelado (capsulitis adhesiva)',
  ),
  ...defineBothSides(
    'M75.11#',
    'Partial rotator cuff tear, nontraumatic',
    'Desgarro parcial no traumático del manguito rotador',
  ),
  ...defineBothSides(
    'M75.12#',
    'Complete rotator cuff tear, nontraumatic',
    'Desgarro completo no traumático del manguito rotador',
  ),
  ...defineBothSides(
    'M75.4#',
    'Shoulder impingement syndrome',
    'Síndrome de pinzamiento del hombro',
  ),
  ...defineBothSides('M19.01#', 'Primary shoulder osteoarthritis', 'Artrosis primaria de hombro'),
  ...defineBothSides('Z96.61#', 'Shoulder replacement', 'Reemplazo de hombro'),
  ...defineBothSides(
    'M77.1#',
    'Tennis elbow (lateral epicondylitis)',
    'Codo de tenista (epicondilitis lateral)',
  ),
  ...defineBothSides(
    'M77.0#',
    'Golfer’s elbow (medial epicondylitis)',
    'Codo de golfista (epicondilitis medial)',
  ),
  ...defineBothSides('M25.53#', 'Wrist pain', 'Dolor de muñeca'),
  ...defineBothSides('M25.64#', 'Hand stiffness', 'Rigidez de mano'),
  ...defineBothSides('G56.0#', 'Carpal tunnel syndrome', 'Síndrome del túnel carpiano'),
  defineDiagnosis(
    'G56.03',
    'Carpal tunnel syndrome, both sides',
    'Síndrome del túnel carpiano en ambas manos',
  ),
  defineDiagnosis('M65.4', 'De Quervain’s tenosynovitis', 'Tenosinovitis de De Quervain'),
  ...defineBothSides(
    'M18.1#',
    'Primary osteoarthritis of the thumb base',
    'Artrosis primaria de la base del pulgar',
  ),
  ...defineBothSides('M19.04#', 'Primary hand osteoarthritis', 'Artrosis primaria de mano'),
  ...defineBothSides(
    'S52.50#D',
    'Closed wrist (distal radius) fracture, routine healing',
    'Fractura cerrada de muñeca (radio distal), consolidación normal',
  ),
];
