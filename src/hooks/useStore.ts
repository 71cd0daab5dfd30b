import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from '../services/thunk';
import type { RootState } from '../type/state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
