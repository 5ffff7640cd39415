import { useEffect, useState, type ComponentType } from 'react';
import { Loading } from '../components/feedback/LoadState';

/**
 * A screen whose code loads when it is first shown. With `lazy`, React would keep the spinner up
 * for 300 ms however soon the code arrived.
 */
export function loadedOnDemand(load: () => Promise<{ default: ComponentType }>): ComponentType {
  let Loaded: ComponentType | undefined;
  return function OnDemand(props) {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    const missing = !Loaded;
    useEffect(() => {
      if (!missing) return;
      load().then(
        module => {
          Loaded = module.default;
          setOutcome({});
        },
        (error: unknown) => setOutcome({ error }),
      );
    }, [missing]);
    if (outcome && 'error' in outcome) throw outcome.error;
    return Loaded ? <Loaded {...props} /> : <Loading />;
  };
}
