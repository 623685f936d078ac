export const MOUNT_PATH = "/oidc";

/** The cookie of a sign-in under way is sent only to this path and those below it. */
export const signInPath = (uid: string): string => `${MOUNT_PATH}/sign-in/${uid}`;
export const activationPath = (uid: string): string => `${signInPath(uid)}/activate`;
export const oneTapPath = (uid: string): string => `${signInPath(uid)}/one-tap`;
