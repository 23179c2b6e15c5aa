import type { Message } from '@goodcheck/contracts/messages';

export const oneLine = ({ text }: Pick<Message, 'text'>): string =>
  text ? text.replace(/\s+/g, ' ') : 'Photo';
