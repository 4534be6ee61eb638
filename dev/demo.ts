export async function seedDemo(_: unknown) {}
