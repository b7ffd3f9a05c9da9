import { z } from 'zod';

// zod compiles schemas with new Function(), which the content security policy
// forbids. This has to run before the first schema is created.
z.config({ jitless: true });
