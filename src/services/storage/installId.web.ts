import { newId } from '../../domain/ids';
import type * as Phone from './installId';

export const installId: typeof Phone.installId = () => {
  const id = localStorage.getItem('installId') ?? newId();
  localStorage.setItem('installId', id);
  return Promise.resolve(id);
};
