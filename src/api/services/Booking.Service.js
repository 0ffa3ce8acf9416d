import { keepPreviousData } from '@tanstack/react-query';
import { useActionMutation, useActionPages, useActionQuery } from '../hooks';

// Other people take slots, so cached options are refetched whenever the picker opens.
const OPTIONS_QUERY_CONFIG = { staleTime: 0, placeholderData: keepPreviousData };

export const useBookingOptions = input =>
  useActionQuery('visits.getBookingOptions', input, OPTIONS_QUERY_CONFIG);

export const useRescheduleOptions = appointmentId =>
  useActionQuery('visits.getRescheduleOptions', { appointmentId }, OPTIONS_QUERY_CONFIG);

export const useTherapistPages = discipline =>
  useActionPages('visits.listTherapists', { discipline });

export const useBookVisit = () => useActionMutation('visits.bookVisit');

export const useRescheduleVisit = () => useActionMutation('visits.rescheduleVisit');
