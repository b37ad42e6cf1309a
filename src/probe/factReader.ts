import { Observable } from 'rxjs';
import type { z } from 'zod';
import { type Fact, isKnown } from '../domain/facts';
import type { FactSource, SourceEventName, SourceMethod } from './FactSource';
import { defineFact } from './schemas/defineFact';
import type { FactJson } from './sourceTypes';

const DEFAULT_TIMEOUT_MS = 4000;

interface SourceCall<Method extends SourceMethod, Schema> {
  method: Method;
  args?: Parameters<FactSource[Method]>;
  schema: Schema;
  timeoutMs?: number;
}

type FactShape = Record<string, z.ZodType<Fact<unknown>>>;

async function applyTimeout<Value>(
  pendingFact: Promise<Fact<Value>>,
  timeoutMs: number,
): Promise<Fact<Value>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeoutFact = new Promise<Fact<Value>>(resolve => {
    timer = setTimeout(() => resolve({ missing: 'timeout' }), timeoutMs);
  });
  const fact = await Promise.race([pendingFact, timeoutFact]);
  if (timer !== undefined) clearTimeout(timer);
  return fact;
}

/**
 * The only caller of a `FactSource`. No method rejects: an exception, a timeout
 * or an invalid response becomes a missing fact.
 */
export class FactReader {
  private readonly runningCalls = new Map<string, FactJson>();
  private readonly factSchemas = new WeakMap<z.ZodType, z.ZodType>();

  constructor(private readonly source: FactSource) {}

  /**
   * Reads one fact. A timeout frees no Android thread, so an identical call
   * that is still running is joined instead of started again.
   */
  readFact<Method extends SourceMethod, Value>(
    call: SourceCall<Method, z.ZodType<Value>>,
  ): Promise<Fact<Value>> {
    const callKey = JSON.stringify([call.method, call.args]);
    let response = this.runningCalls.get(callKey);
    if (response === undefined) {
      response = this.invokeMethod(call.method, call.args).finally(() =>
        this.runningCalls.delete(callKey),
      );
      this.runningCalls.set(callKey, response);
    }
    return this.awaitFact(response, call);
  }

  /** Reads an object of facts. If the call fails, each field has its reason. */
  async readFields<Method extends SourceMethod, Shape extends FactShape>(
    call: SourceCall<Method, z.ZodObject<Shape>>,
  ): Promise<z.infer<z.ZodObject<Shape>>> {
    const fact = await this.readFact(call);
    if (isKnown(fact)) return fact.value;
    const entries = Object.keys(call.schema.shape).map(key => [key, fact]);
    return Object.fromEntries(entries);
  }

  /** Like `readFact`, for a call with side effects: it is never joined. */
  runCommand<Method extends SourceMethod, Value>(
    call: SourceCall<Method, z.ZodType<Value>>,
  ): Promise<Fact<Value>> {
    return this.awaitFact(this.invokeMethod(call.method, call.args), call);
  }

  /** Streams the payloads of `eventName`, dropping those that fail `schema`. */
  observeEvent<Payload>(
    eventName: SourceEventName,
    schema: z.ZodType<Payload>,
  ): Observable<Payload> {
    return new Observable(subscriber => {
      const subscription = this.source[eventName](payloadJson => {
        try {
          subscriber.next(schema.parse(JSON.parse(payloadJson)));
        } catch {
          // An invalid payload must not end the stream.
        }
      });
      return () => subscription.remove();
    });
  }

  private async invokeMethod(
    method: SourceMethod,
    args: unknown[] = [],
  ): FactJson {
    return Reflect.apply(this.source[method], this.source, args);
  }

  private awaitFact<Method extends SourceMethod, Value>(
    response: FactJson,
    call: SourceCall<Method, z.ZodType<Value>>,
  ): Promise<Fact<Value>> {
    const pendingFact = response
      .then(json => this.getFactSchema(call.schema).parse(JSON.parse(json)))
      .catch((error): Fact<Value> => ({
        missing: 'error',
        detail: String(error),
      }));
    return applyTimeout(pendingFact, call.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  }

  // Constructing a zod schema costs more than parsing a live sample with it.
  private getFactSchema<Value>(
    valueSchema: z.ZodType<Value>,
  ): z.ZodType<Fact<Value>> {
    if (!this.factSchemas.has(valueSchema)) {
      this.factSchemas.set(valueSchema, defineFact(valueSchema));
    }
    return this.factSchemas.get(valueSchema) as z.ZodType<Fact<Value>>;
  }
}
