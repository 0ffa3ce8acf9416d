/** Shown where no plan or no log gives a figure, which is not the same as zero. */
export const NO_FIGURE = '–';

export const formatPercent = percent => (percent === null ? NO_FIGURE : `${percent}%`);
