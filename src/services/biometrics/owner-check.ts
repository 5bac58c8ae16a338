export type OwnerCheck = 'passed' | 'failed' | 'no_screen_lock';
