import { parseLinkPath } from './linking';

const GOAL_ID = '0b6f2c1e-5d1a-4c58-9a0e-3f6d7b8c9d10';

describe('parseLinkPath', () => {
  it('opens a goal above the home screen', () => {
    expect(parseLinkPath(`goals/${GOAL_ID}`)?.routes).toMatchObject([
      { name: 'Home' },
      { name: 'GoalDetail', params: { goalId: GOAL_ID } },
    ]);
  });

  it('opens a drawer screen', () => {
    expect(parseLinkPath('today')?.routes).toMatchObject([
      { name: 'Home', state: { routes: [{ name: 'Today' }] } },
    ]);
  });

  it('drops the query, so that a link cannot fill in a message', () => {
    expect(parseLinkPath('chat?text=Hello')?.routes[1]).toEqual({ name: 'Chat', path: 'chat' });
  });

  it.each([
    'goals/42',
    'chat/..%2Fuser',
    'goals/%E0%A4%A',
    'oauth?code=1',
    'MediaViewer',
    'unknown',
  ])('ignores %s', (path) => {
    expect(parseLinkPath(path)).toBeUndefined();
  });
});
