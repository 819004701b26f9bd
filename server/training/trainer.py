"""The optimization loop, which resumes from its checkpoint."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from PIL import Image
from tqdm import tqdm

from classifier.preprocessing import FloatArray
from training.batches import Batch, compute_loss, create_batch, sample_batch
from training.student import Student
from training.teacher import Targets

THREAD_COUNT = 2
# The encoder's batch normalization is folded into its convolutions, and it diverges at 3e-4.
ENCODER_LEARNING_RATE = 1e-4
HEAD_LEARNING_RATE = 7e-4
WEIGHT_DECAY = 0.1
MAX_GRADIENT_NORM = 5
HEAD_WARM_UP_BATCH_SIZE = 64
HEAD_WARM_UP_STEP_COUNT = 300
CHECKPOINT_INTERVAL_STEPS = 50


@dataclass(frozen=True)
class Phase:
    """Over `steps`, the learning-rate factor moves linearly between its two values."""

    steps: range
    side_px: int
    learning_rate_factors: tuple[float, float]
    trains_early_layers: bool = False


class Trainer:
    def __init__(self, student: Student, checkpoint_path: Path, seed: int) -> None:
        self.student = student
        self.step = 0
        self._checkpoint_path = checkpoint_path
        self._seed = seed
        # The extra thread augments the next batch.
        self._executor = ThreadPoolExecutor(THREAD_COUNT + 1)
        self._heads = torch.nn.ModuleList([student.neck, student.classifier, student.projection])
        self._optimizer = torch.optim.AdamW(
            [{"params": student.encoder.parameters()}, {"params": self._heads.parameters()}],
            weight_decay=WEIGHT_DECAY,
            fused=True,
        )
        if checkpoint_path.exists():
            checkpoint = torch.load(checkpoint_path)
            student.load_state_dict(checkpoint["student"])
            self._optimizer.load_state_dict(checkpoint["optimizer"])
            self.step = checkpoint["step"]

    def warm_up_heads(self, encoder_features: FloatArray, targets: Targets) -> None:
        """Fit the heads on cached features, so that random heads do not distort the encoder."""
        rng = self._create_rng(self.step)
        torch.manual_seed(rng.integers(2**32))
        optimizer = torch.optim.AdamW(self._heads.parameters(), HEAD_LEARNING_RATE, fused=True)
        for _ in range(HEAD_WARM_UP_STEP_COUNT):
            indices = sample_batch(targets, HEAD_WARM_UP_BATCH_SIZE, rng)
            features = torch.from_numpy(encoder_features[indices])
            optimizer.zero_grad()
            compute_loss(self.student, features, targets, indices).backward()
            optimizer.step()

    def run_phase(self, phase: Phase, views: list[list[Image.Image]], targets: Targets) -> None:
        """Run the steps of `phase` that the checkpoint does not cover."""
        self.student.train()
        self.student.set_early_layers_trainable(phase.trains_early_layers)
        description = f"to step {phase.steps.stop} at {phase.side_px} px"
        progress = tqdm(range(self.step, phase.steps.stop), description)
        create_phase_batch = partial(create_batch, views, targets, phase.side_px)
        next_batch = self._executor.submit(create_phase_batch, self._create_rng(self.step))
        losses = []
        for step in progress:
            batch = next_batch.result()
            next_batch = self._executor.submit(create_phase_batch, self._create_rng(step + 1))
            self._set_learning_rates(phase)
            losses.append(self._run_step(batch, targets))
            self.step = step + 1
            if self.step % CHECKPOINT_INTERVAL_STEPS == 0:
                self._save_checkpoint()
                progress.set_postfix(loss=np.mean(losses[-CHECKPOINT_INTERVAL_STEPS:]))

    def _set_learning_rates(self, phase: Phase) -> None:
        bounds = (phase.steps.start, phase.steps.stop)
        factor = float(np.interp(self.step, bounds, phase.learning_rate_factors))
        encoder_group, head_group = self._optimizer.param_groups
        encoder_group["lr"] = factor * ENCODER_LEARNING_RATE
        head_group["lr"] = factor * HEAD_LEARNING_RATE

    def _run_step(self, batch: Batch, targets: Targets) -> float:
        torch.manual_seed(batch.dropout_seed)
        # Each thread takes a share of the batch through the encoder. Torch's own threads wait for
        # each other after every operator, which on a busy machine is slower than one thread.
        shares = batch.images.chunk(THREAD_COUNT)
        outputs = list(self._executor.map(self.student.encoder, shares))
        features = torch.cat(outputs).detach().requires_grad_()
        loss = compute_loss(self.student, features, targets, batch.indices)
        self._optimizer.zero_grad()
        loss.backward()
        list(self._executor.map(torch.Tensor.backward, outputs, features.grad.chunk(THREAD_COUNT)))
        torch.nn.utils.clip_grad_norm_(self.student.encoder.parameters(), MAX_GRADIENT_NORM)
        self._optimizer.step()
        return float(loss.detach())

    def _create_rng(self, step: int) -> Generator:
        """Seeding every step gives a resumed run the batches of an uninterrupted one."""
        return np.random.default_rng([self._seed, step])

    def _save_checkpoint(self) -> None:
        checkpoint = {
            "student": self.student.state_dict(),
            "optimizer": self._optimizer.state_dict(),
            "step": self.step,
        }
        temporary_path = self._checkpoint_path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(self._checkpoint_path)
