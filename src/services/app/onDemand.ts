import { createElement, useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { Loading } from '../../shared/ui';
import { inTime } from './inTime';

/**
 * Code that is left out of start-up. Unlike `React.lazy`, it never suspends once it has loaded, so
 * the first tap on one of its screens is as quick as any other.
 */
export function onDemand<Module>(read: () => Promise<Module>) {
  const useLoaded = create<{ module?: Module; error?: unknown }>(() => ({}));
  const load = () =>
    inTime(read()).then(
      (module) => useLoaded.getState().module ?? useLoaded.setState({ module, error: undefined }),
      (error: unknown) => useLoaded.setState({ error }),
    );

  function forgotten(error: unknown) {
    setTimeout(() => useLoaded.setState({ error: undefined }));
    return error;
  }

  /** Undefined while it loads, and if it fails to. */
  function useIfLoaded(needed = true) {
    const module = useLoaded((state) => (needed ? state.module : undefined));
    useEffect(() => void (needed && !module && load()), [needed, module]);
    return module;
  }

  /** Undefined while it loads. A failure goes to the error boundary, which offers to try again. */
  function useModule(needed = true) {
    const module = useIfLoaded(needed);
    const error = useLoaded((state) => (needed ? state.error : undefined));
    // Forgotten as it is thrown, so that trying again reads again.
    if (error) throw forgotten(error);
    return module;
  }

  return {
    /** Reads it ahead of its use. If that fails, the first use tries again. */
    preload: () => load().then(() => useLoaded.setState({ error: undefined })),
    useIfLoaded,
    useModule,
    /** One of its components, by the name under which it is exported. */
    screen: <Name extends keyof Module>(name: Name) =>
      function OnDemand(props: object) {
        const module = useModule();
        return module
          ? createElement(module[name] as ComponentType, props)
          : createElement(Loading);
      } as Module[Name],
  };
}
