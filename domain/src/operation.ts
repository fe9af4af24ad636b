import type { z } from 'zod';

/** Who may call an operation. `team` is a channel's owner and staff. */
export type Access = 'anyone' | 'signedIn' | 'team' | 'owner';

type InputFor<Who extends Access> = Who extends 'team' | 'owner'
  ? z.ZodType<{ channelId: string }>
  : z.ZodType<object>;

interface Operation<Who extends Access, Input, Output> {
  access: Who;
  input: Input;
  /** Carries the type only. */
  output?: Output;
}

/** Declares an operation. It answers with nothing unless `.returning<T>()` follows. */
export function operation<Who extends Access, Input extends InputFor<Who>>(
  access: Who,
  input: Input,
): Operation<Who, Input, void> & { returning: <Output>() => Operation<Who, Input, Output> } {
  return { access, input, returning: () => ({ access, input }) };
}

export type OutputOfOperation<Declared> =
  Declared extends Operation<Access, unknown, infer Output> ? Output : never;
