import { useEffect, useState } from 'react';

import { type AppContext, createAppContext } from './appContext';
import { useServices } from './useApp';

export type Launch =
  | { status: 'opening' }
  | { status: 'open'; app: AppContext }
  | { status: 'failed'; error: unknown };

/** Opens the database once, and again for each call of `retry`. */
export function useLaunch(): { launch: Launch; retry: () => void } {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const isOpening = launch.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    createAppContext(services).then(
      (app) => setLaunch({ status: 'open', app }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
  }, [services, isOpening]);

  return { launch, retry: () => setLaunch({ status: 'opening' }) };
}
