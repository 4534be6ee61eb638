"""Reads {file: markup} as JSON and speaks each into its file as raw PCM."""
import json
import sys
from pathlib import Path

from py_nanotts import NanoTTS

for file, markup in json.load(sys.stdin.buffer).items():
    Path(file).write_bytes(NanoTTS().speak(markup, voice="de-DE"))
