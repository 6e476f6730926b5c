import { createKeepAwake } from './keepAwake';

test('deactivate releases only the given tag', () => {
  const activeTags = new Set();
  const keepAwake = createKeepAwake({
    activateKeepAwakeAsync: async (tag) => activeTags.add(tag),
    deactivateKeepAwake: async (tag) => activeTags.delete(tag),
  });
  keepAwake.activate('run');
  keepAwake.activate('timer');
  keepAwake.deactivate('timer');
  expect([...activeTags]).toEqual(['run']);
});

test('a rejected native call is handled', () => {
  const rejection = Promise.reject(new Error('The current activity is no longer available'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  createKeepAwake({ deactivateKeepAwake: () => rejection }).deactivate('timer');
  expect(catchSpy).toHaveBeenCalled();
});
