import { useState } from 'react';

/** Why the last try failed, kept only until `subject`, the thing that it was about, changes. */
export function useRefusal(subject: unknown): [message: string | undefined, refuseWith: (message: string) => void] {
  const [refusal, setRefusal] = useState<{ subject: unknown; message: string }>();
  if (refusal && refusal.subject !== subject) setRefusal(undefined);
  return [refusal?.message, (message) => setRefusal({ subject, message })];
}
