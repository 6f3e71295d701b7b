import { defineMutation } from './defineMutation';

export const useRemovePhoto = defineMutation({
  name: 'removePhoto',
  request: (id: string) => ({ method: 'DELETE', path: `/photos/${id}` }),
  changes: ['workOrders'],
});
