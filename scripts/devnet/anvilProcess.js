// Runs the `anvil` command, and stops it when the process that forked this one is gone.
import '@foundry-rs/anvil/bin.mjs';

process.on('disconnect', () => process.kill(process.pid));
process.channel.unref();
