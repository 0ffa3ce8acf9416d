/** The ICD-10-CM code prefixes that each Condition info article covers, by article id. */
export const ARTICLE_PREFIXES = {
  kneeReplacement: ['Z96.65'],
  hipReplacement: ['Z96.64'],
  jointSurgery: ['Z47', 'Z96.6'],
  osteoarthritis: ['M15', 'M16', 'M17', 'M19'],
  kneePain: ['M22.2', 'M22.4', 'M25.56', 'M76.3', 'M76.5'],
  kneeInjury: ['M23.2', 'S83.2', 'S83.4', 'S83.5'],
  hipFracture: ['S72.0', 'S72.1', 'S72.2'],
  ankleSprain: ['S93.4'],
  plantarFasciitis: ['M67.A0'],
  achillesTendon: ['M76.6'],
  lowBackPain: ['M47.816', 'M47.817', 'M51.36', 'M54.5', 'S33.5', 'S39.012'],
  sciatica: ['M51.16', 'M51.17', 'M54.16', 'M54.17', 'M54.3', 'M54.4'],
  spinalStenosis: ['M48.06'],
  neckPain: ['M47.812', 'M54.12', 'M54.2', 'S13.4', 'S16.1'],
  shoulderPain: ['M25.51', 'M75', 'S46.0'],
  frozenShoulder: ['M75.0'],
  elbowTendon: ['M77.0', 'M77.1'],
  carpalTunnel: ['G56.0'],
  handArthritis: ['M18', 'M19.04'],
  wristFracture: ['S52.5'],
  balance: ['R26', 'R29.6', 'Z91.81'],
  positionalVertigo: ['H81.1'],
  osteoporosis: ['M80', 'M81'],
  persistentPain: ['G89.2', 'G89.4', 'M79.7'],
  stroke: ['I61', 'I63', 'I69'],
  parkinsons: ['G20'],
  multipleSclerosis: ['G35'],
  aphasia: ['I69.020', 'I69.120', 'I69.220', 'I69.320', 'I69.820', 'I69.920', 'R47.01'],
  dysarthria: ['I69.022', 'I69.122', 'I69.222', 'I69.322', 'I69.822', 'I69.922', 'R47.1'],
  dysphagia: ['I69.091', 'I69.191', 'I69.291', 'I69.391', 'I69.891', 'I69.991', 'R13.1'],
  voice: ['J38.0', 'J38.1', 'J38.2', 'R49'],
  stuttering: ['F80.81'],
};

const PREFIXES_LONGEST_FIRST = Object.entries(ARTICLE_PREFIXES)
  .flatMap(([articleId, prefixes]) => prefixes.map(prefix => ({ articleId, prefix })))
  .sort((first, second) => second.prefix.length - first.prefix.length);

/** The article with the longest prefix of `code`, or null when none covers it. */
export const findArticleId = code =>
  PREFIXES_LONGEST_FIRST.find(({ prefix }) => code.startsWith(prefix))?.articleId ?? null;

/** One group per article, in the order of `codes`. Codes without an article share a null id. */
export const groupCodesByArticle = codes =>
  [...new Set(codes.map(findArticleId))].map(articleId => ({
    articleId,
    codes: codes.filter(code => findArticleId(code) === articleId),
  }));
