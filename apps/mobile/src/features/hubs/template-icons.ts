import type { TemplateId } from '@goodcheck/contracts/templates';
import type { IconName } from '../../design-system';

const icons: Record<TemplateId, IconName> = {
  film: 'film-outline',
  'live-event': 'mic-outline',
  construction: 'construct-outline',
  broadcast: 'tv-outline',
  festival: 'musical-notes-outline',
  theatre: 'ticket-outline',
  security: 'shield-checkmark-outline',
  wedding: 'heart-outline',
  sports: 'trophy-outline',
  warehouse: 'cube-outline',
  church: 'book-outline',
  blank: 'radio-outline',
};

export const templateIcon = (id: TemplateId | null): IconName => icons[id ?? 'blank'];
