import { Refusal } from '@goodcheck/contracts/refusals';
import type { Feature } from './feature';

export const linkFeature = (): Feature => ({
  events: {
    ping: (connection) => connection.send({ type: 'pong' }),
    hello() {
      throw new Refusal('invalid', 'This socket has already said hello. Open another.');
    },
  },
});
