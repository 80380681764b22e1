import { Notice } from '@/components/Notice';

import { noticeChanged } from './state/editorSlice';
import { useAppDispatch, useAppSelector } from './state/hooks';
import { selectSession } from './state/selectors';

export function SessionNotice() {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => selectSession(state).notice);
  if (notice === null) {
    return null;
  }
  return <Notice message={notice} action={{ label: 'OK', onPress: () => dispatch(noticeChanged(null)) }} />;
}
