/** Disables the list's own gesture handler, which would take over fast drags. */
export const PLATFORM_LIST_PROPS: object = { activationDistance: 10, enabled: false };

/** Stops the browser from scrolling while the handle is dragged. */
export const PLATFORM_HANDLE_STYLE: object = { touchAction: 'none' };
