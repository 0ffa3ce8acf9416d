// Import this first. Tests erase their database, so by default they stay off the dev stack's ports.
process.env.MENDSTEP_PORT_OFFSET ??= '100';
