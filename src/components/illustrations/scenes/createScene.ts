import type { SceneParameters } from '../../../services/content/schemas/illustrationSchema';
import type { Scene } from '../drawing/scene';
import { createApicalScene } from './apicalScene';
import { createFemoralVeinScene } from './femoralVeinScene';
import { createLungBaseScene } from './lungBaseScene';
import { createLungScene } from './lungScene';
import { createOutflowDopplerScene } from './outflowDopplerScene';
import { createParasternalScene } from './parasternalScene';
import { createPleuralSeparationScene } from './pleuralSeparationScene';
import { createSpectralDopplerScene } from './spectralDopplerScene';
import { createUpperQuadrantScene } from './upperQuadrantScene';
import { createVenaCavaScene } from './venaCavaScene';

export function createScene(parameters: SceneParameters): Scene {
  switch (parameters.type) {
    case 'apical':
      return createApicalScene(parameters);
    case 'parasternal':
      return createParasternalScene(parameters);
    case 'venaCava':
      return createVenaCavaScene(parameters);
    case 'outflowDoppler':
      return createOutflowDopplerScene(parameters);
    case 'spectralDoppler':
      return createSpectralDopplerScene(parameters);
    case 'lung':
      return createLungScene(parameters);
    case 'lungBase':
      return createLungBaseScene(parameters);
    case 'pleuralSeparation':
      return createPleuralSeparationScene();
    case 'upperQuadrant':
      return createUpperQuadrantScene(parameters);
    case 'femoralVein':
      return createFemoralVeinScene(parameters);
  }
}
