// What the routes' thread and the drafting thread ask of each other. A number names one request.
import type { MessagePort, Worker } from 'node:worker_threads';
import type { Completion } from '@inclusive/core/compose/models';
import type { GenerateEvent, GenerateReply, GenerateRequest } from '@inclusive/core/generation/wire';
import { createBirpc } from 'birpc';
import { Problem, safeDescription } from '../../problem';

export interface DraftingSide {
  /** Resolves once the embedder works. */
  start(): Promise<void>;
  warmUp(): Promise<void>;
  generate(id: number, request: GenerateRequest, mayRevise?: boolean): Promise<GenerateReply>;
  stop(id: number): void;
}

export interface RoutesSide {
  complete(id: number, completion: Omit<Completion, 'signal'>): Promise<unknown>;
  report(id: number, event: GenerateEvent): void;
}

/** birpc's message, where `e` is what a call threw. */
interface Message {
  e?: unknown;
}

// An error loses its class between threads, and the class says whether its words may be shown.
const pack = (error: unknown) => ({ isProblem: error instanceof Problem, description: safeDescription(error) });
const unpack = ({ isProblem, description }: ReturnType<typeof pack>) =>
  isProblem ? new Problem(description) : Object.assign(new Error(), { name: description });

export const connect = <Theirs extends object, Ours extends object>(port: Worker | MessagePort, ours: Ours) =>
  createBirpc<Theirs, Ours>(ours, {
    post: (message) => port.postMessage(message),
    on: (listener) => void port.on('message', listener),
    serialize: (message: Message) => (message.e ? { ...message, e: pack(message.e) } : message),
    deserialize: (message) => (message.e ? { ...message, e: unpack(message.e) } : message),
    timeout: -1,
  });
