import { computeGated, mapGated } from '@/subscription/gated';

test('nothing is computed while locked', () => {
  const computeValue = jest.fn();
  expect(computeGated(false, computeValue)).toEqual({ status: 'locked' });
  expect(computeValue).not.toHaveBeenCalled();
});

test('a null result is loading', () => {
  expect(computeGated(true, () => null)).toEqual({ status: 'loading' });
});

test('an exception is an error', () => {
  expect(computeGated(true, () => JSON.parse('{')).status).toBe('error');
});

test('mapping transforms a ready value', () => {
  expect(mapGated({ status: 'ready', value: -2 }, Math.abs)).toEqual({ status: 'ready', value: 2 });
});

test('mapping keeps a locked value locked', () => {
  expect(mapGated({ status: 'locked' }, Math.abs)).toEqual({ status: 'locked' });
});
