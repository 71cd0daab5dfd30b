import { probeEndpoint, type ProbeFailure } from '../compound/probeEndpoint';
import { DEFAULT_RPC_URL } from '../constants/settings';
import { findUrlProblem, type UrlProblem } from '../gate/findUrlProblem';
import { cleanPastedToken } from '../utils/cleanInput';
import { containsSecretOutsideUrl } from '../utils/detectSecret';
import { setRpcUrl } from './actions';
import { restartRefresh } from './refresh';
import { selectAddressIds } from './selectors';
import type { AppThunk } from './thunk';

export type EndpointProblem = UrlProblem | ProbeFailure | 'containsSecret';

function switchEndpoint(url: string): AppThunk {
  return (dispatch, getState) => {
    if (url === getState().settings.rpcUrl) return;
    dispatch(setRpcUrl(url));
    void dispatch(restartRefresh(selectAddressIds(getState())));
  };
}

/** Resolves to null, and saves the URL, only if the endpoint serves mainnet. */
export function testAndSaveEndpoint(input: string): AppThunk<Promise<EndpointProblem | null>> {
  return (dispatch, _getState, { createChainClient, endpointTestTask }) =>
    endpointTestTask.startOperation(async (signal) => {
      if (containsSecretOutsideUrl(input)) return 'containsSecret';

      const url = cleanPastedToken(input);
      const problem =
        findUrlProblem(url) ??
        (await probeEndpoint(createChainClient({ url, signal, shouldRetry: false })));
      if (signal.aborted) return 'cancelled';
      if (problem === null) dispatch(switchEndpoint(url));
      return problem;
    });
}

export function restoreDefaultEndpoint(): AppThunk {
  return (dispatch, _getState, { endpointTestTask }) => {
    endpointTestTask.abortOperation();
    dispatch(switchEndpoint(DEFAULT_RPC_URL));
  };
}
