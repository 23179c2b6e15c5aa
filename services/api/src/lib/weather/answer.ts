import { bulletinId, polygon, severity, type Bulletin } from '@goodcheck/contracts/weather';
import { z } from 'zod';

/** One of the weather service's messages. A storm has many. */
export interface Message {
  bulletin: Bulletin;
  sent: number;
  /** Office, phenomenon, significance and number: what names an event across its messages. */
  vtec: string | null;
  /** The ids of the messages that this one replaces. */
  references: string[];
  /** `lapsing`: the event will end on time. `over`: it is cancelled, replaced or past. */
  standing: 'live' | 'lapsing' | 'over';
}

export interface Answer {
  covered: boolean;
  messages: Message[];
}

const VTEC = /^\/?(?<kind>\w)\.(?<action>\w{3})\.(?<event>\w{4}\.\w{2}\.\w\.\d{4})/;
const ENDING_ACTIONS = ['CAN', 'UPG'];

const time = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());
const optionalTime = time.optional().catch(undefined);
const word = z.string().catch('');

/** Bulletins are wrapped for a teleprinter. Blank lines and list marks are their real breaks. */
const prose = word.transform((text) =>
  text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/(?<!\n)\n(?![\n*-])/g, ' ')
    .trim(),
);

const feature = z.object({
  geometry: z
    .union([
      z.object({ coordinates: polygon.transform((one) => [one]) }),
      z.object({ coordinates: z.array(polygon) }),
    ])
    .catch({ coordinates: [] }),
  properties: z.object({
    id: bulletinId,
    event: z.string().min(1),
    severity: severity.catch('Unknown'),
    status: z.string().catch('Actual'),
    messageType: word,
    urgency: word,
    response: word,
    headline: prose,
    description: prose,
    instruction: prose,
    sent: optionalTime,
    effective: time,
    expires: time,
    onset: optionalTime,
    ends: optionalTime,
    references: z.array(z.object({ identifier: bulletinId })).catch([]),
    parameters: z.object({ VTEC: z.array(z.string()) }).catch({ VTEC: [] }),
  }),
});

const collection = z.object({ features: z.array(z.unknown()) });
const problem = z.object({ type: word, detail: word });

function toMessages({ geometry, properties }: z.infer<typeof feature>): Message[] {
  const { id, event, severity, headline, description, instruction, effective, expires } =
    properties;
  const { status, messageType, urgency, response, parameters } = properties;
  const { sent = effective, onset = effective, ends = expires } = properties;

  // An upgrade can name both the event that it ends and the one that it starts.
  const codes = parameters.VTEC.map((text) => VTEC.exec(text)?.groups).filter((one) => !!one);
  const going = codes.find(({ action = '' }) => !ENDING_ACTIONS.includes(action));
  const code = going ?? codes[0];
  if (status !== 'Actual' || code?.kind === 'T' || ['Ack', 'Error'].includes(messageType))
    return [];

  const isOver =
    code !== going || messageType === 'Cancel' || urgency === 'Past' || response === 'AllClear';
  const standing = isOver ? 'over' : 'live';
  return [
    {
      bulletin: {
        ...{ id, event, severity, description, instruction, effective, expires, onset, ends },
        headline: headline || event,
        polygons: geometry.coordinates,
      },
      sent: Date.parse(sent),
      vtec: code?.event ?? null,
      references: properties.references.map((reference) => reference.identifier),
      standing: code?.action === 'EXP' ? 'lapsing' : standing,
    },
  ];
}

/** Reads the answer to `/alerts/active`. Throws on all that must not pass for "no alerts". */
export function readAnswer(status: number, body: string): Answer {
  if (status === 400 || status === 404) {
    const { type, detail } = problem.parse(JSON.parse(body));
    if (detail.includes('out of bounds') || type.endsWith('/InvalidPoint'))
      return { covered: false, messages: [] };
  }
  if (status !== 200) throw new Error(`It answered ${status}`);

  const { features } = collection.parse(JSON.parse(body));
  const readable = features.flatMap((one) => feature.safeParse(one).data ?? []);
  if (readable.length === 0 && features.length > 0) throw new Error('No alert could be read');
  return { covered: true, messages: readable.flatMap(toMessages) };
}
