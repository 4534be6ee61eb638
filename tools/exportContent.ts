import { allTasks } from '../src/content/catalogue';
import { nameOf } from '../src/content/speech';
import { strategies, topics } from '../src/content/topics';
import { allWords } from '../src/content/words';

const clipPath = (text: string) => `assets/audio/${nameOf(text)}.mp3`;

const content = {
  strategies,
  topics: topics.map(topic => ({
    ...topic,
    videoFile: `assets/videos/${topic.videoFile}.mp4`,
  })),
  tasks: allTasks().map(task => ({
    ...task,
    words: task.words.map(word => word.text),
    promptFile: clipPath(task.prompt),
    audioFile: task.speech && clipPath(task.speech),
  })),
  words: allWords(),
};

console.log(JSON.stringify(content, null, 2));
