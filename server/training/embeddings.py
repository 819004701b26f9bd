"""Fixed crops of each photo and their embeddings by the large encoders, cached per photo."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
import onnxruntime
from onnxruntime.quantization import quantize_dynamic
from PIL import Image
from tqdm import tqdm

from classifier.preprocessing import FloatArray, create_views, resize_to_input
from classifier.runtime import ImageModel
from training.augmentation import crop_randomly
from training.dataset import Photo, create_photo_rng, load_image

SIGLIP_FILE_NAME = "siglip2_b16.onnx"
EFFICIENTNET_FILE_NAME = "efficientnetv2_b3.onnx"
RANDOM_CROP_COUNT = 4


@dataclass(frozen=True)
class Embeddings:
    """Each array has shape [photo, view, feature]."""

    siglip: FloatArray
    efficientnet: FloatArray


def create_training_views(photo: Photo, seed: int) -> list[Image.Image]:
    """Return the serving views, then random crops that depend only on `photo` and `seed`."""
    image = load_image(photo.path)
    rng = create_photo_rng(photo, seed)
    crops = [resize_to_input(crop_randomly(image, rng)) for _ in range(RANDOM_CROP_COUNT)]
    return [*create_views(image), *crops]


def cache_embeddings(
    photos: list[Photo],
    encoder_directory: Path,
    cache_directory: Path,
    seed: int,
    thread_count: int,
) -> None:
    missing_photos = [photo for photo in photos if not _get_path(photo, cache_directory).exists()]
    if not missing_photos:
        return
    cache_directory.mkdir(parents=True, exist_ok=True)
    siglip = _load_quantized_siglip(encoder_directory / SIGLIP_FILE_NAME)
    efficientnet = ImageModel(encoder_directory / EFFICIENTNET_FILE_NAME)

    def embed_photo(photo: Photo) -> None:
        views = create_training_views(photo, seed)
        path = _get_path(photo, cache_directory)
        temporary_path = path.with_suffix(".tmp.npz")
        # One view per run: dynamic quantization shares one activation scale across a batch.
        np.savez(
            temporary_path,
            siglip=np.concatenate([siglip.run_views([view]) for view in views]),
            efficientnet=efficientnet.run_views(views),
        )
        temporary_path.replace(path)

    with ThreadPoolExecutor(thread_count) as executor:
        list(tqdm(executor.map(embed_photo, missing_photos), "embedding", len(missing_photos)))


def load_embeddings(photos: list[Photo], cache_directory: Path) -> Embeddings:
    archives = [dict(np.load(_get_path(photo, cache_directory))) for photo in photos]
    return Embeddings(
        siglip=np.stack([archive["siglip"] for archive in archives]),
        efficientnet=np.stack([archive["efficientnet"] for archive in archives]),
    )


def _get_path(photo: Photo, cache_directory: Path) -> Path:
    return cache_directory / f"{photo.path.stem}.npz"


def _load_quantized_siglip(model_path: Path) -> ImageModel:
    """Use int8 matrix products, except in the `fc2` layers, whose inputs have large outliers."""
    with TemporaryDirectory() as directory:
        folded_path = Path(directory) / "folded.onnx"
        quantized_path = Path(directory) / "quantized.onnx"
        options = onnxruntime.SessionOptions()
        options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
        options.optimized_model_filepath = str(folded_path)
        onnxruntime.InferenceSession(model_path, options)
        nodes = onnx.load(folded_path).graph.node
        quantize_dynamic(
            folded_path,
            quantized_path,
            op_types_to_quantize=["MatMul"],
            per_channel=True,
            nodes_to_exclude=[node.name for node in nodes if "/fc2/" in node.name],
        )
        return ImageModel(quantized_path)
