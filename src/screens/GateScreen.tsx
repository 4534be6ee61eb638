export default function GateScreen() {
  return null;
}
