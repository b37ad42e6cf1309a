import type { FaultKind } from '../../../../dev/phones/faults';
import type { SimulatedPhone } from '../../../../dev/phones/simulatedPhone';
import { createSimulatedSource } from '../../../../dev/phones/simulatedSource';
import { createDeviceProbe } from '../../../../src/probe/DeviceProbe';
import type { FactSource } from '../../../../src/probe/FactSource';
import type { Services } from '../../../../src/services/types';
import type { JsonMutation } from '../../../support/jsonMutations';
import { createTestServices } from '../../../support/testServices';
import { createCompromisedPhone } from './compromisedPhone';
import { runUntilSettled } from './fakeClock';

/** A method or an event. */
export type SourceMember = keyof FactSource;

export interface Fault {
  member: SourceMember;
  cause: FaultKind | JsonMutation;
}

interface ScenarioContext extends Services {
  phone: SimulatedPhone;
}

interface ScenarioResult {
  /** What the screen would show, share or draw. */
  content: unknown;
  /** The names of the results that show a passing state. */
  passes?: string[];
}

/** Does what one screen does, from the probe call to the screen model. */
export type Scenario = (context: ScenarioContext) => Promise<ScenarioResult>;

// These read a Blob, which fake timers do not control.
const REAL_IO_METHODS = ['readFileRange', 'inflateRangeToCache'];

export function isEventName(member: string) {
  return /^on[A-Z]/.test(member);
}

function createFaultySource(phone: SimulatedPhone, fault?: Fault) {
  const healthySource = createSimulatedSource(phone);
  const source = { ...healthySource };
  const samples: { member: string; json: string }[] = [];
  const realOperations: Promise<unknown>[] = [];
  for (const member of Object.keys(source)) {
    const cause = member === fault?.member ? fault.cause : undefined;
    if (typeof cause === 'string') {
      phone.system.setState({ faults: { [member]: cause } });
      continue;
    }
    const transformJson = (json: string) => {
      samples.push({ member, json });
      return cause === undefined ? json : cause.apply(json);
    };
    const subscribe = (listener: (json: string) => void) =>
      healthySource[member]((json: string) => listener(transformJson(json)));
    const callMethod = async (...args: unknown[]) => {
      const response = healthySource[member](...args);
      if (REAL_IO_METHODS.includes(member)) realOperations.push(response);
      return transformJson(await response);
    };
    source[member] = isEventName(member) ? subscribe : callMethod;
  }
  return { source, samples, realOperations };
}

/** Runs `scenario` on a new compromised phone. `samples` is the JSON it read. */
export async function runScenario(scenario: Scenario, fault?: Fault) {
  const phone = createCompromisedPhone();
  const { source, samples, realOperations } = createFaultySource(phone, fault);
  const services = createTestServices(
    { probe: createDeviceProbe(source) },
    phone,
  );
  try {
    const result = await runUntilSettled(
      scenario({ ...services, phone }),
      realOperations,
    );
    // RxJS throws a subscriber's error from a timer.
    jest.runOnlyPendingTimers();
    return { ...result, samples };
  } finally {
    jest.clearAllTimers();
  }
}
