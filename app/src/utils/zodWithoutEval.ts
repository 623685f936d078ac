import { config } from "zod";

// Zod tries `eval` as schemas are made, which the web app's content security policy forbids.
config({ jitless: true });
