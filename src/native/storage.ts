import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Storage} from '../services/storage';

// Only a named database makes `setMany` one transaction on iOS.
export const storage: Storage = createAsyncStorage('kempt');
