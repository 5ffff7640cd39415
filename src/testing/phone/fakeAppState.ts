const listeners = new Set<(state: string) => void>();

const AppState = {
  currentState: 'active',
  addEventListener(type, listener) {
    const own = state => listener(state);
    if (type === 'change') listeners.add(own);
    return { remove: () => listeners.delete(own) };
  },
};

export function changeAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach(listener => listener(state));
}

export default AppState;
