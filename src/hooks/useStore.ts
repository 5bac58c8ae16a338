import { useDispatch, useSelector } from 'react-redux';
import type { StoreDispatch, StoreState } from '../redux/types';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreValue = useSelector.withTypes<StoreState>();
