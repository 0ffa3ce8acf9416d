import { create } from 'zustand';

/** React elements of the open sheets and dialogs by id, in the order they were opened. */
export const useOverlayStore = create(() => ({}));

export const setOverlay = (id, element) => useOverlayStore.setState({ [id]: element });

export const removeOverlay = id => {
  const overlays = { ...useOverlayStore.getState() };
  delete overlays[id];
  useOverlayStore.setState(overlays, true);
};

export const removeAllOverlays = () => useOverlayStore.setState({}, true);
