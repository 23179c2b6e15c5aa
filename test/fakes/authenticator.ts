import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import type { NewCredential, SignedCredential } from '@goodcheck/contracts/passkeys';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const flags = { present: 0x01, verified: 0x04, hasKey: 0x40 };

type Cbor = Parameters<typeof isoCBOR.encode>[0];
const cbor = (...entries: [string | number, Cbor][]) =>
  Buffer.from(isoCBOR.encode(new Map(entries)));
const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();

interface Ceremony {
  challenge: string;
  origin?: string;
  /** False for a user who only touched it, with no PIN or fingerprint. */
  verified?: boolean;
}

/** One P-256 passkey for a site. Like a synced one, its counter stays at 0. */
export function createAuthenticator(site: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const point = publicKey.export({ type: 'spki', format: 'der' }).subarray(-64);
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');
  const credential = { id, rawId: id, type: 'public-key' } as const;

  const clientData = (type: string, { challenge, origin = site }: Ceremony) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (more: number, { verified = true }: Ceremony) =>
    Buffer.concat([
      sha256(new URL(site).hostname),
      Buffer.of(flags.present | (verified ? flags.verified : 0) | more, 0, 0, 0, 0),
    ]);

  return {
    create(ceremony: Ceremony): NewCredential {
      const authData = Buffer.concat([
        header(flags.hasKey, ceremony),
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        cbor([1, 2], [3, -7], [-1, 1], [-2, point.subarray(0, 32)], [-3, point.subarray(32)]),
      ]);
      const attestation = cbor(['fmt', 'none'], ['attStmt', new Map()], ['authData', authData]);
      return {
        ...credential,
        response: {
          clientDataJSON: clientData('webauthn.create', ceremony).toString('base64url'),
          attestationObject: attestation.toString('base64url'),
        },
      };
    },
    sign(ceremony: Ceremony): SignedCredential {
      const client = clientData('webauthn.get', ceremony);
      const authData = header(0, ceremony);
      const signature = sign('sha256', Buffer.concat([authData, sha256(client)]), privateKey);
      return {
        ...credential,
        response: {
          clientDataJSON: client.toString('base64url'),
          authenticatorData: authData.toString('base64url'),
          signature: signature.toString('base64url'),
        },
      };
    },
  };
}
