import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** Returns an id that lasts as long as the form, so that a repeated save creates one record. */
export function useNewRecordId(): string {
  return useState(() => createUuid())[0];
}
