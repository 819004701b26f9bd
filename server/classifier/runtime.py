"""onnxruntime access that serving and training share."""

from collections.abc import Sequence
from pathlib import Path

import onnxruntime
from PIL import Image

from classifier.preprocessing import FloatArray, convert_to_batch, create_views

INPUT_NAME = "image"


class ImageModel:
    """An ONNX model with one image input and one output.

    A one-thread session starts no thread pool, so it remains usable in a forked worker.
    """

    def __init__(self, model_path: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        options.inter_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(
            model_path, options, providers=["CPUExecutionProvider"]
        )

    def run_views(self, views: Sequence[Image.Image]) -> FloatArray:
        """Return one output row per view."""
        outputs: list[FloatArray] = self._session.run(None, {INPUT_NAME: convert_to_batch(views)})
        return outputs[0]

    def run_photo(self, image: Image.Image) -> FloatArray:
        """Return the mean output over the views of `image`."""
        mean_output: FloatArray = self.run_views(create_views(image)).mean(axis=0)
        return mean_output
