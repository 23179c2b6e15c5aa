import type {
  CreationOptions,
  NewCredential,
  RequestOptions,
  SignedCredential,
} from '@goodcheck/contracts/passkeys';

/** The system's passkey dialogs. Each gives null if the user closes it. */
export interface Passkeys {
  create: (options: CreationOptions) => Promise<NewCredential | null>;
  sign: (options: RequestOptions) => Promise<SignedCredential | null>;
}
