// The domain's dose formatters, bound to the app's current language.
import * as dose from '../../functions/domain/format/dose';
import i18n from '../config/i18n';

export const formatAmount = item => dose.formatAmount(item, i18n);

export const formatSide = side => dose.formatSide(side, i18n);

export const formatDose = item => dose.formatDose(item, i18n);

export const formatFrequency = timesPerWeek => dose.formatFrequency(timesPerWeek, i18n);
