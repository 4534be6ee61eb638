export default function ProfileFormScreen() {
  return null;
}
