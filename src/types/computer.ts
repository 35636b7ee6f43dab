import * as v from 'valibot';
import { MAX_PORT } from '../constants/limits';
import { createIntegerSchema, IdSchema, TimestampSchema } from './common';

export const ComputerSchema = v.object({
  id: IdSchema,
  // Also names the keychain entry that holds the pair token.
  pairingId: IdSchema,
  name: v.string(),
  host: v.string(),
  port: createIntegerSchema(1, MAX_PORT),
  lastSeen: TimestampSchema,
});

export type Computer = v.InferOutput<typeof ComputerSchema>;

export interface Address {
  host: string;
  port: number;
}

export interface DiscoveredComputer {
  id: string;
  name: string;
  osVersion: string;
  version: number;
  hosts: string[];
  port: number;
}
