// A component from the later parts. Not `React.lazy`, which keeps a failure for good, and shows
// its fallback on first use even when the script has long been here.
import { createElement, type ComponentType } from 'react';
import { useParts, type Parts } from './loadParts';

export function laterPart<Props extends object>(
  pick: (parts: Parts) => ComponentType<Props>,
  Meanwhile: ComponentType<NoInfer<Props>> = () => null,
) {
  return function LaterPart(props: Props) {
    const parts = useParts((loading) => loading.parts);
    return createElement(parts ? pick(parts) : Meanwhile, props);
  };
}
