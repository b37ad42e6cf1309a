import { FAULT_KINDS } from '../../../dev/phones/faults';
import { createSimulatedSource } from '../../../dev/phones/simulatedSource';
import {
  TEXT_MUTATIONS,
  listValueMutations,
} from '../../support/jsonMutations';
import { SCENARIOS } from './scenarios';
import { createCompromisedPhone } from './support/compromisedPhone';
import { installFakeClock } from './support/fakeClock';
import { findInvalidValue } from './support/findInvalidValue';
import {
  type Fault,
  type SourceMember,
  isEventName,
  runScenario,
} from './support/runScenario';

const SOURCE_MEMBERS = Object.keys(
  createSimulatedSource(createCompromisedPhone()),
) as SourceMember[];

/** Mutations that equal the true response of a phone without the finding. */
const VALID_PASSES = [
  'listAdminPackages value = []: audit passes admin',
  'readPackageDetails value.packages.*.value.permissions.value.deniedNames = []: audit passes overlay',
  'readPackageDetails value.packages.*.value.permissions.value.deniedNames.* = "": audit passes overlay',
  'readPackageDetails value.packages.*.value.permissions.value.deniedNames.* = "constructor": audit passes overlay',
  'readProtectionSettings value.userCertificates.value = []: audit passes userCertificates',
  'readProtectionSettings value.defaultProxies.value = []: audit passes proxy',
  'readProtectionSettings value.defaultProxies.value.*.host = "": audit passes proxy',
];

const samplesByScenario = new Map<string, { member: string; json: string }[]>();

async function listDefects(scenarioName: string, fault?: Fault) {
  try {
    const { content, passes = [] } = await runScenario(
      SCENARIOS[scenarioName],
      fault,
    );
    const invalidValue = findInvalidValue(content);
    return [
      ...passes.map(name => `passes ${name}`),
      ...(invalidValue === null ? [] : [`shows ${invalidValue}`]),
    ];
  } catch (error) {
    return [`throws ${error}`];
  }
}

function listFaults(member: SourceMember, scenarioName: string): Fault[] {
  const samples = samplesByScenario
    .get(scenarioName)!
    .filter(sample => sample.member === member)
    .map(sample => sample.json);
  if (samples.length === 0) return [];
  const failures = isEventName(member) ? TEXT_MUTATIONS : FAULT_KINDS;
  return [...failures, ...listValueMutations(samples)].map(cause => ({
    member,
    cause,
  }));
}

installFakeClock();

beforeAll(async () => {
  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    samplesByScenario.set(name, (await runScenario(scenario)).samples);
  }
});

test.each(Object.keys(SCENARIOS))(
  '%s has no defect without a fault',
  async name => {
    expect(await listDefects(name)).toEqual([]);
  },
);

test('some scenario uses each source method and event', () => {
  const usedMembers = [...samplesByScenario.values()]
    .flat()
    .map(sample => sample.member);

  expect(SOURCE_MEMBERS.filter(name => !usedMembers.includes(name))).toEqual(
    [],
  );
});

test.each(SOURCE_MEMBERS)(
  'no fault of %s causes an exception, a hang, invalid text or a pass',
  async member => {
    const defects: string[] = [];
    for (const scenarioName of Object.keys(SCENARIOS)) {
      for (const fault of listFaults(member, scenarioName)) {
        const { cause } = fault;
        const faultName = typeof cause === 'string' ? cause : cause.name;
        for (const defect of await listDefects(scenarioName, fault)) {
          defects.push(`${member} ${faultName}: ${scenarioName} ${defect}`);
        }
      }
    }

    expect(defects.filter(defect => !VALID_PASSES.includes(defect))).toEqual(
      [],
    );
  },
);
