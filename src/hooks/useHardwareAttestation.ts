import { useMutation } from '@tanstack/react-query';
import type { AttestationResult } from '../domain/attestation/judgeAttestation';
import { useServices } from '../services/ServicesContext';
import { useAuditStore } from '../store/auditStore';

interface HardwareAttestation {
  isPending: boolean;
  /** `undefined` before the first request and while one is pending. */
  result: AttestationResult | undefined;
  requestAttestation(): void;
}

/** A mutation rather than a query, so that only a tap can start it. */
export function useHardwareAttestation(): HardwareAttestation {
  const { probe } = useServices();
  const recordAttestation = useAuditStore(state => state.recordAttestation);
  const { isPending, data, error, mutate } = useMutation({
    mutationFn: () => probe.attestHardware(),
    onSuccess: recordAttestation,
  });
  return {
    isPending,
    result:
      error === null
        ? data
        : { kind: 'failed', reason: 'error', detail: String(error) },
    requestAttestation: () => mutate(),
  };
}
