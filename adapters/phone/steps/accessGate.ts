import type { StepAccess, StepFault, StepSource } from '../../../src/services/StepSource';

export interface AccessRules {
  /** Never shows a prompt. */
  check(): Promise<StepAccess>;
  ask(): Promise<unknown>;
  /** The native error codes that will not pass. Any other error is "failed". */
  lastingFaults?: Record<string, StepFault>;
}

type Gated<Figures> = ({ status: 'ready' } & Figures) | { status: StepFault };

interface AccessGate extends Pick<StepSource, 'available' | 'requestAccess'> {
  read<Figures>(query: () => Promise<Figures>): Promise<Gated<Figures>>;
}

/** What every step source shares: no query runs without access, and no error escapes. */
export function createAccessGate({ check, ask, lastingFaults = {} }: AccessRules): AccessGate {
  function faultOf(error: unknown): StepFault {
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    return lastingFaults[code] ?? 'failed';
  }

  const available = (): Promise<StepAccess> => check().catch(faultOf);

  return {
    available,
    async requestAccess() {
      const access = await available();
      if (access === 'ready' || access === 'unavailable') return access;
      return ask().then(available, faultOf);
    },
    async read(query) {
      try {
        const status = await check();
        return status === 'ready' ? { status, ...(await query()) } : { status };
      } catch (error) {
        return { status: faultOf(error) };
      }
    },
  };
}
