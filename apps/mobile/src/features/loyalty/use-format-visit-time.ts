import { useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services/services-context';

/** Returns a formatter that gives the time of day for this year's visits, and the year for older ones. */
export function useFormatVisitTime(): (isoTime: string) => string {
  const { clock } = useServices();
  const { formatDate, formatDateTime } = useFormatters();
  return (isoTime) => {
    const isThisYear = new Date(isoTime).getFullYear() === new Date(clock.now()).getFullYear();
    return isThisYear ? formatDateTime(isoTime) : formatDate(isoTime);
  };
}
