import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';

import type { QuoteContent } from '@/domain/quote';
import { showErrorToast } from '@/hooks/toasts';

import { catchRefusal } from '../catchRefusal';
import type { AppState, AppStore, AppThunk } from '../store';
import { selectContent } from './selectors';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** Subscribes to the named fields only, so that typing elsewhere does not re-render the caller. */
export function useContentFields<Name extends keyof QuoteContent>(...names: Name[]) {
  return useAppSelector((state) => {
    const content = selectContent(state);
    return Object.fromEntries(names.map((name) => [name, content[name]])) as Pick<QuoteContent, Name>;
  }, shallowEqual);
}

/** Returns a function that dispatches an edit, shows a refusal as a toast, and reports whether it applied. */
export function useEdit() {
  const dispatch = useAppDispatch();
  return useCallback(
    (edit: AppThunk): boolean => {
      const { refusalMessage } = catchRefusal(() => dispatch(edit));
      if (refusalMessage) showErrorToast(refusalMessage);
      return refusalMessage === null;
    },
    [dispatch],
  );
}
