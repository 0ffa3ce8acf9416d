import { defineBothSides, defineDiagnosis } from './entries.js';

export const LOWER_LIMB_DIAGNOSES = [
  ...defineBothSides('Z96.65#', 'Knee replacement', 'Reemplazo de rodilla'),
  defineDiagnosis('Z96.653', 'Knee replacement, both sides', 'Reemplazo de ambas rodillas'),
  ...defineBothSides('Z96.64#', 'Hip replacement', 'Reemplazo de cadera'),
  defineDiagnosis(
    'Z47.1',
    'Aftercare following joint replacement',
    'Cuidados tras un reemplazo articular',
  ),
  defineDiagnosis('Z47.89', 'Other orthopedic aftercare', 'Otros cuidados ortopédicos posteriores'),
  defineDiagnosis(
    'M17.0',
    'Primary knee osteoarthritis, both sides',
    'Artrosis primaria de ambas rodillas',
  ),
  ...defineBothSides('M17.1#', 'Primary knee osteoarthritis', 'Artrosis primaria de rodilla'),
  defineDiagnosis(
    'M16.0',
    'Primary hip osteoarthritis, both sides',
    'Artrosis primaria de ambas caderas',
  ),
  ...defineBothSides('M16.1#', 'Primary hip osteoarthritis', 'Artrosis primaria de cadera'),
  ...defineBothSides('M25.56#', 'Knee pain', 'Dolor de rodilla'),
  ...defineBothSides('M25.66#', 'Knee stiffness', 'Rigidez de rodilla'),
  ...defineBothSides('M25.55#', 'Hip pain', 'Dolor de cadera'),
  ...defineBothSides('M25.57#', 'Ankle and foot joint pain', 'Dolor articular de tobillo y pie'),
  ...defineBothSides('M22.2X#', 'Patellofemoral disorder', 'Trastorno patelofemoral'),
  ...defineBothSides('M76.5#', 'Patellar tendinitis', 'Tendinitis rotuliana'),
  ...defineBothSides('M76.3#', 'Iliotibial band syndrome', 'Síndrome de la banda iliotibial'),
  ...defineBothSides(
    'M70.6#',
    'Trochanteric bursitis of the hip',
    'Bursitis trocantérea de cadera',
  ),
  ...defineBothSides('M76.6#', 'Achilles tendinitis', 'Tendinitis de Aquiles'),
  ...defineBothSides('M67.A0#', 'Plantar fasciitis', 'Fascitis plantar'),
  ...defineBothSides(
    'S83.51#A',
    'Anterior cruciate ligament (ACL) sprain, initial encounter',
    'Esguince del ligamento cruzado anterior (LCA), atención inicial',
  ),
  ...defineBothSides(
    'S83.51#D',
    'Anterior cruciate ligament (ACL) sprain, subsequent encounter',
    'Esguince del ligamento cruzado anterior (LCA), seguimiento',
  ),
  ...defineBothSides(
    'S83.24#D',
    'Other medial meniscus tear, subsequent encounter',
    'Otro desgarro del menisco medial, seguimiento',
  ),
  ...defineBothSides(
    'S93.40#D',
    'Ankle sprain, subsequent encounter',
    'Esguince de tobillo, seguimiento',
  ),
  ...defineBothSides(
    'S72.00#D',
    'Closed hip (femoral neck) fracture, routine healing',
    'Fractura cerrada de cadera (cuello femoral), consolidación normal',
  ),
];
